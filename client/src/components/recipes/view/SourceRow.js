import { useServices } from '../../../hooks/useRuntime';
import { addUrlBreaks } from '../../../utils/addUrlBreaks';
import { Icon } from '../../common/Icon';
import { ListRow } from '../../common/ListRow';

const WEB_URL = /^https?:\/\/(?:www\.)?([^?#\s]+)/i;

/** A row that shows text, and opens it when it is a web URL. */
export function SourceRow({ text, ...rowProps }) {
  const { sharing } = useServices();
  const hostAndPath = WEB_URL.exec(text ?? '')?.[1];
  if (!hostAndPath) {
    return <ListRow subtitle={text} {...rowProps} />;
  }

  return (
    <ListRow
      role="link"
      subtitle={addUrlBreaks(hostAndPath)}
      trailing={<Icon name="open-outline" color="secondaryText" />}
      onPress={() => sharing.openUrl(text)}
      {...rowProps}
    />
  );
}
