import { useState } from 'react';

/** Every name given since `scope` last changed, so that a field does not vanish under the finger that changes it. */
export function useEverShown<Name extends string>(names: readonly Name[], scope: string): readonly Name[] {
  const [ever, setEver] = useState({ names, scope });
  const all = ever.scope === scope ? [...new Set([...ever.names, ...names])] : names;
  if (ever.scope !== scope || all.length > ever.names.length) setEver({ names: all, scope });
  return all;
}
