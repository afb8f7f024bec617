import type { GoodsAction, GoodsRule } from '@hand-me-down/contract';
import type { ReactElement, ReactNode } from 'react';
import type { IconName, Tone } from '@/ui';
import { SafetyCard } from './SafetyCard';

const looks: Record<GoodsAction, { tone: Tone; icon: IconName }> = {
  refuse: { tone: 'error', icon: 'ban' },
  confirm: { tone: 'notice', icon: 'shield-checkmark-outline' },
  warn: { tone: 'error', icon: 'warning' },
  advise: { tone: 'notice', icon: 'information-circle-outline' },
};

interface Props {
  rule: GoodsRule;
  message: string;
  children?: ReactNode;
}

export function GoodsCard({ rule, ...rest }: Props): ReactElement {
  return <SafetyCard {...looks[rule.action]} heading={rule.heading} {...rest} />;
}
