import {Card, Skeleton} from '../../components';
import {sizes} from '../../utils/sizes';

export const FeedSkeleton = () => (
  <Card>
    <Skeleton blocks={[6 * sizes.control, sizes.avatar, sizes.touch]} />
  </Card>
);
