import type { Ports } from './settings';

export interface ServiceLink {
  label: string;
  description: string;
  url: string;
}

export function getServiceLinks(publicUrl: string, lanHost: string, ports: Ports): ServiceLink[] {
  return [
    {
      label: 'Phone preview',
      description: 'The phone app in a browser',
      url: `http://localhost:${ports.preview}`,
    },
    {
      label: 'Management portal',
      description: 'Sign in as the manager',
      url: new URL('/manage', publicUrl).href,
    },
    { label: 'Web app', description: 'Pages and API on one origin', url: publicUrl },
    {
      label: 'API',
      description: 'The OpenAPI document',
      url: new URL('/api/v1/openapi.json', publicUrl).href,
    },
    {
      label: 'Metro',
      description: 'Enter it in a development build on a phone',
      url: `http://${lanHost}:${ports.metro}`,
    },
  ];
}
