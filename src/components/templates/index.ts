export { ListPage } from './Page/ListPage'
export { Page, type PageProps } from './Page/Page'
export { ScrollPage } from './Page/ScrollPage'
export { TAB_BAR_HEIGHT, useBottomInset, useTabBarClearance } from './tab-bar-geometry'
