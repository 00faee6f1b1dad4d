export type PageName = 'call' | 'delete-account' | 'home' | 'join' | 'key' | 'kiosk' | 'privacy';
