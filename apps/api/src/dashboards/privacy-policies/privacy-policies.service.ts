import type { OutsideService, PrivacyPolicy } from '@foyer/contracts/privacy-policies';
import { Inject, Injectable } from '@nestjs/common';
import { CONFIG, type Config } from '#platform/config/config';
import { Database } from '#platform/database/database';
import { createNotFoundError } from '#platform/errors/api-error';
import { findPolicySettings } from './privacy-policies.repository';

function listConfiguredServices(config: Config): OutsideService[] {
  const services: OutsideService[] = ['email'];
  if (config.SMS_WEBHOOK_URL) services.push('sms');
  if (config.TELEPHONE_GATEWAY_TOKEN) services.push('telephone');
  if (config.TURN_URLS) services.push('call_relay');
  if (config.S3_BUCKET) services.push('file_storage');
  if (config.MAPBOX_TOKEN) services.push('maps');
  return services;
}

@Injectable()
export class PrivacyPoliciesService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
  ) {}

  async getPolicy(communityId: string): Promise<PrivacyPolicy> {
    const settings = await findPolicySettings(this.database, communityId);
    if (!settings) throw createNotFoundError('privacy page');
    const outsideServices = listConfiguredServices(this.config);
    if (settings.smartHomeEnabled) outsideServices.push('smart_home');
    return { ...settings, outsideServices };
  }
}
