export const getItem = (key: string): string | null => localStorage.getItem(key);

export const setItemAsync = async (key: string, value: string): Promise<void> => localStorage.setItem(key, value);

export const deleteItemAsync = async (key: string): Promise<void> => localStorage.removeItem(key);
