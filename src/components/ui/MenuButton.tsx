import { type ReactElement, useState } from 'react';
import { MoreHorizontal } from 'react-native-feather/icons/MoreHorizontal';
import type { IconSource } from './Icon';
import { IconButton } from './IconButton';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  description?: string;
  icon: IconSource;
  destructive?: boolean;
  onPress: () => void;
}

interface MenuButtonProps {
  /** The sheet's title. */
  title: string;
  label?: string;
  actions: MenuAction[];
}

/** An overflow button that opens its actions in a sheet. */
export function MenuButton({
  title,
  label = 'More actions',
  actions,
}: MenuButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={MoreHorizontal} label={label} onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <ListGroup>
          {actions.map(action => (
            <ListRow
              key={action.label}
              title={action.label}
              subtitle={action.description}
              icon={action.icon}
              tone={action.destructive ? 'danger' : 'primary'}
              titleColor={action.destructive ? 'danger' : 'text'}
              trailing={null}
              onPress={() => {
                setIsOpen(false);
                action.onPress();
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
