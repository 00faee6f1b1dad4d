import type { NextConfig } from 'next';

/** They have no effect on a script, where they would count against a page's JavaScript budget. */
const DOCUMENT_HEADERS = [
  {
    key: 'Content-Security-Policy',
    value: "frame-ancestors 'none'; base-uri 'none'; object-src 'none'",
  },
  { key: 'Referrer-Policy', value: 'no-referrer' },
];

const nextConfig: NextConfig = {
  agentRules: false,
  // `next dev` refuses hot reloading for other hosts. The launcher passes the LAN address.
  allowedDevOrigins: process.env.ALLOWED_DEV_ORIGINS?.split(','),
  // The indicator would cover the account menu in the portal's sidebar.
  devIndicators: false,
  experimental: { agentUpgrade: false },
  poweredByHeader: false,
  // .ci/check-bundles.ts reads each bundle's modules from its source map.
  productionBrowserSourceMaps: true,
  // `npm run typecheck` checks the types, which would take a third of the build's time.
  typescript: { ignoreBuildErrors: true },
  headers: async () => [
    { source: '/:path*', headers: [{ key: 'X-Content-Type-Options', value: 'nosniff' }] },
    { source: '/((?!_next/static/).*)', headers: DOCUMENT_HEADERS },
  ],
  redirects: async () => [
    { source: '/manage/managers', destination: '/manage/staff', permanent: true },
  ],
};

export default nextConfig;
