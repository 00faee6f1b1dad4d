'use client';

import { PageHeader } from '@foyer/web-ui/page-header';
import type { ReactElement } from 'react';
import { CommunityDetailsForm } from './community-details-form';
import { SmartHomeForm } from './smart-home-form';
import { StaffSignInForm } from './staff-sign-in-form';

export function SettingsPage(): ReactElement {
  return (
    <>
      <PageHeader title="Settings" description="Saved changes reach residents’ apps at once." />
      <CommunityDetailsForm />
      <SmartHomeForm />
      <StaffSignInForm />
    </>
  );
}
