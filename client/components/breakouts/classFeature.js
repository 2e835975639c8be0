import { breakoutsSlice } from '@/stores/breakouts';

export default { slice: breakoutsSlice };
