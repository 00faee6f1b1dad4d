export type PageName = 'call' | 'home' | 'join' | 'key' | 'kiosk';
