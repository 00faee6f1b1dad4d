import { ROLE_LABELS, type Role } from '@foyer/contracts/users';
import { Select } from '@foyer/web-ui/select';
import type { ComponentProps, ReactElement } from 'react';

const ROLE_DESCRIPTIONS: Record<Role, string> = {
  resident: 'Opens their own doors, and has no staff duties.',
  manager: 'Opens every door, sees the logs and entry photos, and adds or removes anyone.',
  concierge:
    'Opens residents’ doors, answers office calls, looks up residents, issues passes, posts notices, files tickets and hands over rewards.',
  technician: 'Opens residents’ doors, and works tickets.',
};

interface RoleSelectProps extends Omit<ComponentProps<typeof Select>, 'label' | 'options'> {
  roles: readonly Role[];
  selectedRole: Role | undefined;
}

export function RoleSelect({ roles, selectedRole, ...selectProps }: RoleSelectProps): ReactElement {
  return (
    <Select
      label="Role"
      hint={selectedRole && ROLE_DESCRIPTIONS[selectedRole]}
      options={roles.map((role) => ({ value: role, label: ROLE_LABELS[role] }))}
      {...selectProps}
    />
  );
}
