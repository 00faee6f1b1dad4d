import { CALL_REPLIES, CALL_REPLY_TEXTS, type CallReply } from '@foyer/contracts/call-replies';
import { Button, SPACING } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface CallRepliesProps {
  disabled: boolean;
  onReply: (reply: CallReply) => void;
}

export function CallReplies({ disabled, onReply }: CallRepliesProps): ReactElement {
  const { i18n } = useLingui();
  return (
    <View style={styles.row}>
      {CALL_REPLIES.map((reply) => (
        <Button
          key={reply}
          variant="secondary"
          size="small"
          label={i18n.t(CALL_REPLY_TEXTS[reply])}
          disabled={disabled}
          onPress={() => onReply(reply)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.xs },
});
