/** Names the target of a table whose `menuId` is `null`. */
export const ALL_MENUS_LABEL = "All menus";
