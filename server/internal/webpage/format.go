package webpage

import (
	"fmt"
	"math"
	"slices"
	"time"

	"github.com/jalaali/go-jalaali"
	"golang.org/x/text/language"
	"golang.org/x/text/message"
	"golang.org/x/text/number"

	"dorobar.app/server/internal/i18n"
	"dorobar.app/server/internal/phone"
)

const (
	rialsPerToman          = 10
	walkingMetersPerMinute = 75
)

// formatter renders text, numbers and dates in one language, as the app does.
type formatter struct {
	language i18n.Language
}

type starsView struct {
	Label string
	// Fills holds "full", "half" or "empty" for each star.
	Fills [5]string
}

// translate renders the message "page.<messageID>". params alternates placeholder names and values.
func (f formatter) translate(messageID string, params ...string) string {
	values := i18n.Params{}
	for pair := range slices.Chunk(params, 2) {
		values[pair[0]] = pair[1]
	}
	return f.language.Translate("page."+messageID, values)
}

func (f formatter) formatCount(messageID string, count int) string {
	return f.language.TranslatePlural("page."+messageID, count, nil)
}

// formatNumber uses thousands separators and at most one decimal.
func (f formatter) formatNumber(value float64, options ...number.Option) string {
	printer := message.NewPrinter(language.Make(string(f.language)))
	return printer.Sprint(number.Decimal(math.Round(value*10)/10, options...))
}

func (f formatter) formatRating(rating float64) string {
	return f.formatNumber(rating, number.MinFractionDigits(1))
}

// formatPrice returns the amount in the unit of the message "page.currency".
func (f formatter) formatPrice(priceRials int64) string {
	if f.language == i18n.Persian {
		return f.formatNumber(float64(priceRials) / rialsPerToman)
	}
	return f.formatNumber(float64(priceRials))
}

func (f formatter) formatDistance(distanceMeters float64) string {
	if roundedMeters := max(10, math.Round(distanceMeters/10)*10); roundedMeters < 1000 {
		return f.translate("meters", "Value", f.formatNumber(roundedMeters))
	}
	return f.translate("kilometers", "Value", f.formatNumber(distanceMeters/1000))
}

func (f formatter) formatWalkingTime(distanceMeters float64) string {
	return f.translate("walkingTime", "Value", f.formatNumber(max(1, math.Round(distanceMeters/walkingMetersPerMinute))))
}

func (f formatter) formatPhone(e164Number string) string {
	return f.language.LocalizeDigits(phone.FormatNational(e164Number))
}

// formatDate uses the Jalali calendar in Persian.
func (f formatter) formatDate(date time.Time) (string, error) {
	if f.language != i18n.Persian {
		return date.Format("2 January 2006"), nil
	}
	year, month, day, err := jalaali.ToJalaali(date.Date())
	return f.language.LocalizeDigits(fmt.Sprintf("%d %s %d", day, month, year)), err
}

// buildStars rounds rating to the nearest half star.
func (f formatter) buildStars(rating float64) starsView {
	stars := starsView{Label: f.translate("ratingLabel", "Value", f.formatNumber(rating))}
	for index := range stars.Fills {
		halfCount := min(2, max(0, int(math.Round(rating*2))-index*2))
		stars.Fills[index] = []string{"empty", "half", "full"}[halfCount]
	}
	return stars
}
