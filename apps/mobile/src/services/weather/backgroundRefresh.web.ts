// A browser runs nothing once the app is closed.
export function defineBackgroundRefresh(): void {}

export async function setBackgroundRefresh(): Promise<void> {}
