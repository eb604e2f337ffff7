/** Fixed by Apple's and Google's branding rules for sign-in buttons. */
export const signInButtonColors = {
  apple: {
    light: { fill: '#000000', border: '#000000', label: '#FFFFFF' },
    dark: { fill: '#FFFFFF', border: '#FFFFFF', label: '#000000' },
  },
  google: {
    light: { fill: '#FFFFFF', border: '#747775', label: '#1F1F1F' },
    dark: { fill: '#131314', border: '#8E918F', label: '#E3E3E3' },
  },
} as const;

export const googleMarkColors = {
  red: '#EA4335',
  blue: '#4285F4',
  yellow: '#FBBC05',
  green: '#34A853',
} as const;
