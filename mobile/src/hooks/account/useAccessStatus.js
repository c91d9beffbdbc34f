import { useSelector } from 'react-redux';
import { selectAccessStatus } from '../../store/sessionSlice';

export function useAccessStatus() {
  return useSelector(selectAccessStatus);
}
