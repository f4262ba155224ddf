import { useContext } from 'react';
import { AdapterContext } from '../store/contexts';

export default function useAdapters() {
  return useContext(AdapterContext);
}
