import { useMemo } from 'react';
import { Attention } from '../services/sync/Attention';
import { useWorkspace } from './useWorkspace';

export function useAttention(): Attention {
  const workspace = useWorkspace();
  return useMemo(() => new Attention(workspace), [workspace]);
}
