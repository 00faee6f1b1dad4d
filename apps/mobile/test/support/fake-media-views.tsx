import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/** Tests read its props and fire its events. Its `goBack` prop records calls of the handle. */
export function FakeWebView({ ref, ...props }) {
  const [handle] = useState(() => ({ goBack: jest.fn() }));
  useImperativeHandle(ref, () => handle);
  return <View testID="web-view" {...props} {...handle} />;
}

/** Appends each origin to its `erasedOrigins`. */
export function createFakeWebStorageEraser() {
  function FakeWebStorageEraser({ origin, onErase }) {
    useEffect(() => {
      FakeWebStorageEraser.erasedOrigins.push(origin);
      onErase();
    }, [origin, onErase]);
    return null;
  }
  FakeWebStorageEraser.erasedOrigins = [];
  return FakeWebStorageEraser;
}

export function FakeVideoPlayer(props) {
  return <View testID="video-player" {...props} />;
}
