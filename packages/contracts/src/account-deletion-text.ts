export interface DeletionEffect {
  title: string;
  description: string;
}

export const ERASED_WITH_ACCOUNT: DeletionEffect[] = [
  { title: /* i18n */ 'Your profile', description: /* i18n */ 'Name, email and phone number' },
  {
    title: /* i18n */ 'Keys and points',
    description: /* i18n */ 'Your guests’ links stop working',
  },
  {
    title: /* i18n */ 'What you wrote',
    description: /* i18n */ 'Your comments, and the details and photos of closed requests',
  },
];

const KEPT_RECORDS: DeletionEffect[] = [
  {
    title: /* i18n */ 'Open repair requests',
    description: /* i18n */ 'Their description and photos stay until they are closed',
  },
  {
    title: /* i18n */ 'Comments by staff',
    description: /* i18n */ 'They stay as the unit’s repair history',
  },
  {
    title: /* i18n */ 'Door entries',
    description: /* i18n */ 'Without your name, unless a manager is holding them for an incident',
  },
];

const KEPT_STAFF_RECORDS: DeletionEffect[] = [
  {
    title: /* i18n */ 'Your work as staff',
    description: /* i18n */ 'Posts, comments and photos, without your name',
  },
  {
    title: /* i18n */ 'The audit log',
    description: /* i18n */ 'Changes that you made as staff, with your name',
  },
];

export function listKeptRecords(isStaff: boolean): DeletionEffect[] {
  return isStaff ? [...KEPT_RECORDS, ...KEPT_STAFF_RECORDS] : KEPT_RECORDS;
}

export const DELETION_CONFIRMATION = {
  title: /* i18n */ 'Delete your account?',
  message:
    /* i18n */ 'Your personal data and your access to every door are removed. Open repair requests and comments by staff stay. This can’t be undone.',
};
