// Package httpapi serves the HTTP API of api/openapi.yaml.
// Handlers convert between generated types and call one service method.
package httpapi

import (
	"log/slog"

	"dorobar.app/server/internal/account"
	"dorobar.app/server/internal/auth"
	"dorobar.app/server/internal/block"
	"dorobar.app/server/internal/business"
	"dorobar.app/server/internal/checkin"
	"dorobar.app/server/internal/claim"
	"dorobar.app/server/internal/clock"
	"dorobar.app/server/internal/config"
	"dorobar.app/server/internal/correction"
	"dorobar.app/server/internal/feed"
	"dorobar.app/server/internal/health"
	"dorobar.app/server/internal/mapview"
	"dorobar.app/server/internal/messaging"
	"dorobar.app/server/internal/moderation"
	"dorobar.app/server/internal/neighborhood"
	"dorobar.app/server/internal/notification"
	"dorobar.app/server/internal/photo"
	"dorobar.app/server/internal/place"
	"dorobar.app/server/internal/points"
	"dorobar.app/server/internal/ratelimit"
	"dorobar.app/server/internal/realtime"
	"dorobar.app/server/internal/report"
	"dorobar.app/server/internal/review"
	"dorobar.app/server/internal/search"
)

// Services holds the feature services that handlers call.
type Services struct {
	Accounts      *account.Service
	Auth          *auth.Service
	Blocks        *block.Service
	Businesses    *business.Service
	CheckIns      *checkin.Service
	Claims        *claim.Service
	Corrections   *correction.Service
	Feed          *feed.Service
	Health        *health.Service
	Map           *mapview.Service
	Messaging     *messaging.Service
	Moderation    *moderation.Service
	Neighborhoods *neighborhood.Service
	Notifications *notification.Service
	Photos        *photo.Service
	Places        *place.Service
	Points        *points.Service
	Reports       *report.Service
	Reviews       *review.Service
	Search        *search.Service
}

// Server implements the generated api.StrictServerInterface.
type Server struct {
	Services
	Settings config.Config
	Clock    clock.Clock
	Logger   *slog.Logger
	Limiter  *ratelimit.Limiter
	Hub      *realtime.Hub
}
