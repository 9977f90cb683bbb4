package webpage

import (
	"dorobar.app/server/internal/model"
)

// menuView is one page of a menu. NextStartIndex is 0 on the last page.
type menuView struct {
	Items          []model.MenuItem
	NextStartIndex int
}

// newMenuView returns the page of menuItems from startIndex. It returns the first page
// when startIndex is out of range, as it is in a link to a menu that has since become shorter.
func newMenuView(menuItems []model.MenuItem, startIndex int) menuView {
	if startIndex < 0 || startIndex >= len(menuItems) {
		startIndex = 0
	}
	endIndex := startIndex + countItemsWithinBudget(menuItems[startIndex:], getMenuItemLength)
	view := menuView{Items: menuItems[startIndex:endIndex]}
	if endIndex < len(menuItems) {
		view.NextStartIndex = endIndex
	}
	return view
}
