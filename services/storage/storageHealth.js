import { create } from 'zustand';

/** What is wrong with each store, by its name: `unsaved`, `setAside`, `unopened` or `newer`. */
export const useStorageHealth = create(() => ({}));

export function reportStorage(name, trouble) {
  const { [name]: known, ...others } = useStorageHealth.getState();
  if (known !== trouble) useStorageHealth.setState(trouble ? { ...others, [name]: trouble } : others, true);
}
