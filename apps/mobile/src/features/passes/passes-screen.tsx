import { usePasses } from '@foyer/api-client/passes';
import { Button, Card, PagedList } from '@foyer/mobile-ui';
import { router, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { KeySummary } from '../keys/key-summary';
import { useKeySections } from '../keys/use-key-sections';
import { useCurrentMembership } from '../memberships/current-membership';

export function PassesScreen(): ReactElement {
  const sectionProps = useKeySections(usePasses(useCurrentMembership().communityId));
  return (
    <>
      <Stack.Screen options={{ title: 'Passes' }} />
      <PagedList
        {...sectionProps}
        header={<Button label="New pass" icon="add" onPress={() => router.navigate('/new-pass')} />}
        renderItem={(pass) => (
          <Card onPress={() => router.navigate(`/passes/${pass.id}`)}>
            <KeySummary sharedKey={pass} maxDoorLineCount={2} />
          </Card>
        )}
        empty={{
          icon: 'id-card-outline',
          title: 'No passes yet',
          message:
            'Give a link and a PIN to the mail carrier, a vendor, a tour or a locked-out resident.',
        }}
      />
    </>
  );
}
