// Relative to the project root.

export const WEB_DIRECTORY = 'dist';
export const WEB_SOURCE_MAP_DIRECTORY = 'build/web-source-maps';
export const PHONES_DIRECTORY = 'build/phones';
