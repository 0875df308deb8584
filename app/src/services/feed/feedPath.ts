export const feedPath = (
  query: Partial<Record<'since' | 'before' | 'duoId', string | null>>,
): string => {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value ? [`${name}=${encodeURIComponent(value)}`] : [],
  );
  return pairs.length > 0 ? `/feed?${pairs.join('&')}` : '/feed';
};
