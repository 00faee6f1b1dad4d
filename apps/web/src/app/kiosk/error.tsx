'use client';

export { CrashScreen as default } from '../../features/kiosks/crash-screen';
