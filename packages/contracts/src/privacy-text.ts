import { i18n } from './i18n';
import type { OutsideService, PrivacyPolicy } from './privacy-policies';
import { ENTRY_PHOTO_RETENTION_DAYS } from './visits';

export interface PrivacySection {
  title: string;
  statements: string[];
}

const SERVICE_STATEMENTS: Record<OutsideService, string> = {
  email:
    /* i18n */ 'An email provider gets your email address and the messages sent to it, such as sign-in codes, invites and notices.',
  sms: /* i18n */ 'A text message provider gets your phone number and the texts sent to it.',
  telephone:
    /* i18n */ 'A telephone company gets your number, and carries the sound of a visitor’s call to your telephone.',
  call_relay:
    /* i18n */ 'A relay server may carry a video call. It sees both sides’ internet addresses, but cannot watch or listen.',
  file_storage: /* i18n */ 'A storage provider holds the photos and videos.',
  maps: /* i18n */ 'When you open a map, Mapbox gets your internet address and the area shown. In a web browser, it also gets data on how the map is used.',
  smart_home:
    /* i18n */ 'The smart-home provider sees what you do in the Smart home tab. Foyer tells it nothing about you.',
};

function listCollectedData({ hasKiosk }: PrivacyPolicy): string[] {
  const kioskStatement = i18n.t(
    'Each use of a kiosk: a photo of the visitor, the time, the unit and what happened. Sound and video are never recorded.',
  );
  return [
    i18n.t(
      'A resident’s name, email address, phone number, unit and move-in and move-out dates, and the devices they sign in on.',
    ),
    i18n.t(
      'Each attempt to open a door with Foyer: who, which door, when, how, and whether it opened. Leaving is not recorded.',
    ),
    i18n.t('For a guest’s key: the name on it, who shared it, and when it was used.'),
    ...(hasKiosk ? [kioskStatement] : []),
    i18n.t(
      'What residents do in the app: maintenance requests and their photos, comments, ratings, points and perks, and which notices they open.',
    ),
    i18n.t('Foyer never reads your phone’s location, and does not recognize faces.'),
  ];
}

function listViewers({ hasKiosk, hasApiKey }: PrivacyPolicy): string[] {
  const kioskStatement = i18n.t(
    'Whoever is called sees the visitor during the call. Afterwards only a manager can look up the photo, and each lookup is logged. A kiosk shows a resident’s name only if they choose.',
  );
  const apiKeyStatement = i18n.t(
    'Management has connected other software, which may read the list of residents and the door log, and keep its own copy.',
  );
  return [
    i18n.t(
      'Managers can see the door log, residents’ details, requests and points. Their changes and downloads are logged.',
    ),
    i18n.t(
      'The front desk can see residents’ names, units and contact details. Maintenance staff can see requests and how to reach whoever sent them.',
    ),
    i18n.t('You can see your own entries and your guests’. Your housemates and neighbors cannot.'),
    ...(hasKiosk ? [kioskStatement] : []),
    ...(hasApiKey ? [apiKeyStatement] : []),
    i18n.t('Whoever runs this Foyer server for the building can reach everything stored on it.'),
  ];
}

function listPeriodStatements(dayCount: number | null): string[] {
  if (dayCount === null) {
    return [
      i18n.t(
        'This community has set no time limit. Entries, visits, guests’ names and former residents’ details are kept until it sets one.',
      ),
    ];
  }
  return [
    i18n.t(
      '{dayCount, plural, one {After # day} other {After # days}}, entries and visits lose every name and unit. Only the door, time, method and result stay.',
      { dayCount },
    ),
    i18n.t(
      'A guest’s name is erased the same length of time after their key ends, and a resident’s details the same length of time after they move out.',
    ),
  ];
}

function listRetentionStatements({ accessLogRetentionDays, hasKiosk }: PrivacyPolicy): string[] {
  const photoDayCount = Math.min(accessLogRetentionDays ?? Infinity, ENTRY_PHOTO_RETENTION_DAYS);
  const photoStatement = i18n.t(
    'Kiosk photos are deleted after {dayCount, plural, one {# day} other {# days}}.',
    { dayCount: photoDayCount },
  );
  return [
    ...listPeriodStatements(accessLogRetentionDays),
    ...(hasKiosk ? [photoStatement] : []),
    i18n.t(
      'After an incident, a manager can keep one door’s records for longer. They must give a reason and an end date.',
    ),
    i18n.t(
      'A unit’s repair history stays, with what staff wrote. Backups keep erased data until they expire.',
    ),
  ];
}

function listContactStatements({
  privacyContact,
  communityName,
  address,
}: PrivacyPolicy): string[] {
  const officeStatement = i18n.t(
    'The management of {communityName}, at {address}, is responsible for this data.',
    { communityName, address },
  );
  return privacyContact ? [privacyContact, officeStatement] : [officeStatement];
}

/** The text of a community's privacy page, for the web and the phone. */
export function listPrivacySections(policy: PrivacyPolicy): PrivacySection[] {
  return [
    { title: i18n.t('What is collected'), statements: listCollectedData(policy) },
    {
      title: i18n.t('Why'),
      statements: [
        i18n.t(
          'To open doors for the right people, connect visitors with residents, look into security incidents, make repairs and run the community’s notices and perks.',
        ),
        i18n.t('Foyer does not sell your data or pass it to advertisers.'),
      ],
    },
    { title: i18n.t('Who sees it'), statements: listViewers(policy) },
    { title: i18n.t('How long it is kept'), statements: listRetentionStatements(policy) },
    {
      title: i18n.t('Outside services'),
      statements: [
        ...policy.outsideServices.map((service) => i18n.t(SERVICE_STATEMENTS[service])),
        i18n.t(
          'If your building’s app has crash reporting turned on, Bugsnag gets your phone’s model and a technical report when the app fails.',
        ),
      ],
    },
    {
      title: i18n.t('Your choices'),
      statements: [
        i18n.t(
          'In the app’s Settings you can download your data, leave this community or delete your account.',
        ),
        i18n.t(
          'If you have moved out or have no account, ask a manager for a copy of your data, or to erase it.',
        ),
      ],
    },
    { title: i18n.t('Whom to ask'), statements: listContactStatements(policy) },
  ];
}
