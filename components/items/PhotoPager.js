import { FlatList, useWindowDimensions } from 'react-native';

/** Pages through `photoUrls`. `renderPhoto(photoUrl, index)` must return a window-wide view. */
export function PhotoPager({ photoUrls, renderPhoto, onIndexChange, ...listProps }) {
  const { width } = useWindowDimensions();

  function reportIndex({ nativeEvent }) {
    const index = Math.round(nativeEvent.contentOffset.x / width);
    if (index >= 0 && index < photoUrls.length) onIndexChange(index);
  }

  return (
    <FlatList
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      data={photoUrls}
      keyExtractor={(photoUrl) => photoUrl}
      renderItem={({ item: photoUrl, index }) => renderPhoto(photoUrl, index)}
      getItemLayout={(data, index) => ({ index, length: width, offset: width * index })}
      initialNumToRender={2}
      windowSize={3}
      onScroll={reportIndex}
      {...listProps}
    />
  );
}
