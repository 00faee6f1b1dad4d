'use client';

import { getPrivacyPagePath } from '@foyer/contracts/privacy-links';
import { getButtonClasses } from '@foyer/web-ui/button-classes';
import { PageHeader } from '@foyer/web-ui/page-header';
import { ExternalLink } from 'lucide-react';
import type { ReactElement } from 'react';
import { HoldsSection } from '../incident-holds/holds-section';
import { useCommunity } from '../portal/community-context';
import { RetentionCard } from '../retention/retention-card';
import { PrivacyContactForm } from './privacy-contact-form';

export function PrivacySettingsPage(): ReactElement {
  const community = useCommunity();
  return (
    <>
      <PageHeader
        title="Privacy"
        description="Residents, guests and visitors can read these settings on your privacy page."
        actions={
          <a
            href={getPrivacyPagePath(community.id)}
            target="_blank"
            className={getButtonClasses({ variant: 'secondary' })}
            rel="noopener"
          >
            <ExternalLink aria-hidden />
            View privacy page
          </a>
        }
      />
      <RetentionCard />
      <PrivacyContactForm />
      <HoldsSection />
    </>
  );
}
