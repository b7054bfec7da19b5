import type { HybridObject } from 'react-native-nitro-modules';

/** The members that a Nitro spec declares, without those that every hybrid object has. */
export type HybridMembers<Spec> = Omit<Spec, keyof HybridObject<object>>;
