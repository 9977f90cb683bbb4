package app

import (
	"dorobar.app/server/internal/account"
	"dorobar.app/server/internal/auth"
	"dorobar.app/server/internal/block"
	"dorobar.app/server/internal/business"
	"dorobar.app/server/internal/checkin"
	"dorobar.app/server/internal/claim"
	"dorobar.app/server/internal/correction"
	"dorobar.app/server/internal/feed"
	"dorobar.app/server/internal/health"
	"dorobar.app/server/internal/httpapi"
	"dorobar.app/server/internal/jobs"
	"dorobar.app/server/internal/mail"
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
	"dorobar.app/server/internal/webpage"
)

func (a *App) wireServices() (err error) {
	db, keyPrefix := a.DB, a.settings.RedisKeyPrefix
	mailSender := mail.NewSender(a.settings.SMTP)
	limiter := ratelimit.NewLimiter(a.Redis, keyPrefix)
	a.Hub = realtime.NewHub(a.Redis, keyPrefix, a.logger)
	places := place.NewService(db)

	a.Services = httpapi.Services{
		Accounts:      account.NewService(db, a.clock, a.Hub),
		Auth:          auth.NewService(db, a.clock, a.settings, mailSender, limiter, a.Hub),
		Blocks:        block.NewService(db),
		Businesses:    business.NewService(db, a.clock, places),
		CheckIns:      checkin.NewService(db, a.clock),
		Claims:        claim.NewService(db, a.clock),
		Corrections:   correction.NewService(db),
		Feed:          feed.NewService(db, a.clock),
		Health:        health.NewService(db, a.Redis),
		Map:           mapview.NewService(a.SearchDB),
		Messaging:     messaging.NewService(db, a.clock, mailSender, a.Hub),
		Moderation:    moderation.NewService(db, a.clock, places, a.Hub),
		Neighborhoods: neighborhood.NewService(db),
		Notifications: notification.NewService(db, a.Hub),
		Photos:        photo.NewService(db, a.clock, a.Store),
		Places:        places,
		Points:        points.NewService(db, a.clock),
		Reports:       report.NewService(db, a.clock),
		Reviews:       review.NewService(db, a.clock),
		Search:        search.NewService(db, a.SearchDB, a.clock),
	}

	a.Worker = jobs.NewWorker(db, a.Redis, keyPrefix, a.clock, a.logger)
	a.Store.RegisterJobs(a.Worker)
	a.Services.Messaging.RegisterJobs(a.Worker)
	a.Services.Notifications.RegisterJobs(a.Worker)
	a.Services.Photos.RegisterJobs(a.Worker)

	a.Handler, err = httpapi.NewHandler(
		&httpapi.Server{Services: a.Services, Settings: a.settings, Clock: a.clock, Logger: a.logger, Limiter: limiter, Hub: a.Hub},
		&webpage.Handler{
			Places: places, Reviews: a.Services.Reviews, Clock: a.clock, Logger: a.logger,
			PublicURL: a.settings.PublicURL, ContactEmail: a.settings.ContactEmail,
		},
	)
	return err
}
