import { create } from 'zustand';
import { onAuthStateChanged } from '@/core';

/** Carries the address across when a parent switches between signing up and signing in. */
export const typedEmail = create<string>(() => '');

onAuthStateChanged(() => typedEmail.setState(''));
