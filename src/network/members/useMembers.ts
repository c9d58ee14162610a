import {usePersonalList} from '../usePersonalList';

/** The owner and their family, owner first. */
export const useMembers = () => usePersonalList('members');
