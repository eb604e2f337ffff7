export const messages = {
  title: 'Messages',
  subtitle: 'Ask your doctor before or after a visit',
  subtitle_doctor: 'Questions from your patients',
  empty: {
    title: 'No conversations yet',
    message: 'Once you book a visit, you can message your doctor here.',
    message_doctor:
      'When a patient books with you, your conversation appears here.',
    action: 'Find a doctor',
  },
  preview: {
    none: 'Start the conversation',
    image: 'Photo',
    unsent: 'A message is not sent yet',
  },
  unreadCount_one: '{{count, number}} unread message',
  unreadCount_other: '{{count, number}} unread messages',
  openUntil: 'Open until {{day}}',
  closedLabel: 'Closed',
  emergency: 'Replies can take time. In an emergency, call 123.',
  offline: 'You’re offline. You can send again once you’re connected.',
  reconnecting: 'Reconnecting. Your messages will be sent automatically.',
  start: {
    title: 'Start the conversation',
    message: 'Send a question, or a photo of a test result.',
    message_doctor: 'Ask for anything you need before the visit.',
  },
  loadOlder: 'Load earlier messages',
  scrollToNewest: 'Go to the newest message',
  image: 'Attached photo',
  status: {
    sending: 'Sending',
    unsent: 'Not sent yet',
    refused: 'Not sent',
    sent: 'Sent',
    read: 'Read',
  },
  deleteMessage: 'Delete',
  composer: {
    placeholder: 'Write a message',
    send: 'Send',
    attach: 'Attach a photo',
    removeImage: 'Remove the photo',
    imageReady: 'The photo is ready to send.',
  },
  deleted: {
    title: 'This conversation was deleted',
    message:
      'The other person deleted their account, and the messages with it.',
  },
  closed: {
    title: 'This conversation is closed',
    follow_up_ended:
      'Messaging stays open for 14 days after a visit. Book again to reopen it.',
    follow_up_ended_doctor:
      'Messaging stays open for 14 days after a visit. It reopens when the patient books again.',
    no_booking:
      'You have no booked appointment with this doctor. Book again to reopen it.',
    no_booking_doctor:
      'This patient has no booked appointment with you. It reopens when they book again.',
    doctor_unavailable: 'This doctor isn’t available on Tammeni right now.',
    bookAgain: 'Book again',
  },
} as const;
