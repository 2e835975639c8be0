export const KIND_ICONS = { message: 'megaphone', file: 'document-attach', activity: 'clipboard' };
