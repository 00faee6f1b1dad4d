import type { Metadata } from 'next';

export { PolicyPage as default } from '../../features/privacy-policies/policy-page';

export const metadata: Metadata = { title: 'Privacy', robots: { index: false } };
