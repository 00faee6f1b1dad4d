import { useEffect, useState } from 'react';

const STORAGE_KEY = 'foyer.kioskToken';

/** `/kiosk#token=…` is the start page for a locked-down browser that clears its storage. */
function loadToken(): string | null {
  const linkedToken = new URLSearchParams(location.hash.slice(1)).get('token');
  if (linkedToken) {
    localStorage.setItem(STORAGE_KEY, linkedToken);
    history.replaceState(history.state, '', location.pathname);
  }
  return localStorage.getItem(STORAGE_KEY);
}

/** `token` is undefined until storage has been read, and null while the tablet is unpaired. */
export function useKioskToken(): {
  token: string | null | undefined;
  saveToken: (token: string | null) => void;
} {
  const [token, setToken] = useState<string | null>();
  useEffect(() => setToken(loadToken()), []);

  function saveToken(newToken: string | null): void {
    if (newToken) localStorage.setItem(STORAGE_KEY, newToken);
    else localStorage.removeItem(STORAGE_KEY);
    setToken(newToken);
  }

  return { token, saveToken };
}
