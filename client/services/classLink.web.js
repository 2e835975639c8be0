import { copyText } from '@/services/clipboard';

export const shareClassLink = ({ classLink }) => copyText('Class link', classLink);
