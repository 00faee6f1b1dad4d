import { Button } from '@foyer/web-ui/button';
import { Printer } from 'lucide-react';
import type { ReactElement } from 'react';
import { setSearchParam } from '../../components/search-params';

export function PrintActions(): ReactElement {
  return (
    <>
      <Button variant="secondary" onClick={() => setSearchParam('print', '')}>
        Back to post
      </Button>
      <Button autoFocus icon={<Printer aria-hidden />} onClick={() => window.print()}>
        Print
      </Button>
    </>
  );
}
