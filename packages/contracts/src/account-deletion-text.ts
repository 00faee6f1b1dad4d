export interface DeletionEffect {
  title: string;
  description: string;
}

export const ERASED_WITH_ACCOUNT: DeletionEffect[] = [
  { title: 'Your profile', description: 'Name, email and phone number' },
  { title: 'Keys and points', description: 'Your guests’ links stop working' },
  {
    title: 'What you wrote',
    description: 'Your comments, and the details and photos of closed requests',
  },
];

const KEPT_RECORDS: DeletionEffect[] = [
  {
    title: 'Open repair requests',
    description: 'Their description and photos stay until they are closed',
  },
  { title: 'Comments by staff', description: 'They stay as the unit’s repair history' },
  {
    title: 'Door entries',
    description: 'Without your name, unless a manager is holding them for an incident',
  },
];

const KEPT_STAFF_RECORDS: DeletionEffect[] = [
  { title: 'Your work as staff', description: 'Posts, comments and photos, without your name' },
  { title: 'The audit log', description: 'Changes that you made as staff, with your name' },
];

export function listKeptRecords(isStaff: boolean): DeletionEffect[] {
  return isStaff ? [...KEPT_RECORDS, ...KEPT_STAFF_RECORDS] : KEPT_RECORDS;
}

export const DELETION_CONFIRMATION = {
  title: 'Delete your account?',
  message:
    'Your personal data and your access to every door are removed. Open repair requests and comments by staff stay. This can’t be undone.',
};
