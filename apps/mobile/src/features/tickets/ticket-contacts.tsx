import type { TicketContact } from '@foyer/contracts/tickets';
import { type IconName, openLink, Row, RowGroup } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';

interface ContactLink {
  title: string;
  subtitle: string;
  icon: IconName;
  url: string;
}

function listContactLinks({ name, phone, email }: TicketContact): ContactLink[] {
  const links: ContactLink[] = [];
  if (phone)
    links.push({
      title: `Call ${name}`,
      subtitle: phone,
      icon: 'call-outline',
      url: `tel:${phone}`,
    });
  if (email)
    links.push({
      title: `Email ${name}`,
      subtitle: email,
      icon: 'mail-outline',
      url: `mailto:${email}`,
    });
  return links;
}

export function TicketContacts({ contacts }: { contacts: TicketContact[] }): ReactElement | null {
  const links = contacts.flatMap(listContactLinks);
  if (links.length === 0) return null;
  return (
    <RowGroup>
      {links.map(({ url, ...rowProps }) => (
        <Row key={`${rowProps.title} ${url}`} {...rowProps} onPress={() => openLink(url)} />
      ))}
    </RowGroup>
  );
}
