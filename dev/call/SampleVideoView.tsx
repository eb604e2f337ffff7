import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse } from 'react-native-svg';

import type { VideoViewProps } from '../../src/services/call/types';

/** A drawn silhouette in place of video. */
export function SampleVideoView({ stream }: VideoViewProps): ReactElement {
  const isRemote = stream.id === 'remote';
  const fill = isRemote ? '#476768' : '#587B7B';
  return (
    <View
      testID={isRemote ? 'remote-video' : 'local-video'}
      style={[StyleSheet.absoluteFill, isRemote ? styles.remote : styles.local]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 140"
        preserveAspectRatio="xMidYMid slice"
      >
        <Circle cx={50} cy={58} r={17} fill={fill} />
        <Ellipse cx={50} cy={130} rx={40} ry={50} fill={fill} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  remote: { backgroundColor: '#1E3334' },
  local: { backgroundColor: '#2C4748' },
});
