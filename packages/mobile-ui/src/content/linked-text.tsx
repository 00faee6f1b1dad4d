import { type MultiToken, tokenize } from 'linkifyjs';
import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import { openLink } from '../actions/open-link';
import { createThemedStyles } from '../theme/themed-styles';
import { Text } from './text';

/** Any other scheme could start an action in this app or in another. */
const ALLOWED_SCHEME_PATTERN = /^(https?|mailto):/i;

function getLinkUrl(token: MultiToken): string | undefined {
  const url = token.toHref('https');
  return token.isLink && ALLOWED_SCHEME_PATTERN.test(url) ? url : undefined;
}

/** Selectable body text whose web and email addresses can be tapped. */
export function LinkedText({ children }: { children: string }): ReactElement {
  const styles = useStyles();
  return (
    <Text selectable>
      {tokenize(children).map((token) => {
        const url = getLinkUrl(token);
        if (!url) return token.toString();
        return (
          <NativeText
            key={token.startIndex()}
            role="link"
            onPress={() => openLink(url)}
            style={styles.link}
          >
            {token.toString()}
          </NativeText>
        );
      })}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  link: { color: colors.accent, textDecorationLine: 'underline' },
}));
