import type { ReactNode } from 'react';

import { ShoppingActions } from './ShoppingActions';
import { ShoppingHeader } from './ShoppingHeader';
import { ShoppingListBody } from './ShoppingListBody';
import { ShoppingListFooter } from './ShoppingListFooter';
import { useShoppingList } from './useShoppingList';
import type { StackScreenProps } from '../../navigation/routes';
import { Screen } from '../../ui/Screen';
import { StaleTicksPrompt } from '../../ui/StaleTicksPrompt';
import { useKeepAwake } from '../../ui/useKeepAwake';
import { useTickReset } from '../../ui/useTickReset';

/** Does not subscribe to the checks: each row, the counter and the actions do that themselves. */
export function ShoppingScreen({ route }: StackScreenProps<'Shopping'>): ReactNode {
  const list = useShoppingList(route.params);
  const tickReset = useTickReset(list.items);
  useKeepAwake();
  return (
    <Screen
      header={<ShoppingHeader list={list} />}
      footer={list.items.length > 0 && <ShoppingActions list={list} tickReset={tickReset} />}
    >
      <ShoppingListBody
        list={list}
        header={<StaleTicksPrompt tickReset={tickReset} />}
        footer={<ShoppingListFooter list={list} />}
      />
    </Screen>
  );
}
