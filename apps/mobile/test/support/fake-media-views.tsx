import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/** Tests read its props and fire its events. Its `goBack` prop records calls of the handle. */
export function FakeWebView({ ref, ...props }) {
  const [handle] = useState(() => ({ goBack: jest.fn() }));
  useImperativeHandle(ref, () => handle);
  return <View testID="web-view" {...props} {...handle} />;
}

export function FakeVideoPlayer(props) {
  return <View testID="video-player" {...props} />;
}
