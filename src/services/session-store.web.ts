const KEY = 'session';

export const readSession = async (): Promise<string | null> => localStorage.getItem(KEY);
export const keepSession = async (session: string) => localStorage.setItem(KEY, session);
export const forgetSession = async () => localStorage.removeItem(KEY);
