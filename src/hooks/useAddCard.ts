import { useLinks } from './useLinks';

export const useAddCard = () => useLinks().editCard;
