import { Share } from 'react-native';

import { showFailure } from '@/services/feedback';

export const shareClassLink = ({ courseTitle, classLink }) =>
  Share.share({ message: `Join ${courseTitle} on Virtual Classroom: ${classLink}` }).catch(
    showFailure,
  );
