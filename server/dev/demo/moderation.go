package demo

import (
	"context"

	"dorobar.app/server/internal/model"
	"dorobar.app/server/internal/photo"
)

const moderatorKey = "moderator"

// submissionEntry is pending unless it has IsApproved or RejectionReason.
type submissionEntry struct {
	DaysAgo         float64 `yaml:"daysAgo"`
	IsApproved      bool    `yaml:"isApproved"`
	RejectionReason string  `yaml:"rejectionReason"`
}

type registrationEntry struct {
	submissionEntry `yaml:",inline"`
	listingEntry    `yaml:",inline"`
}

type claimEntry struct {
	submissionEntry `yaml:",inline"`
	Place           string
	Member          string
	Note            string
}

type correctionEntry struct {
	submissionEntry `yaml:",inline"`
	Place           string
	Member          string
	Kind            model.CorrectionKind
	Hours           openingHours
	Phone           *string
	Note            *string
}

type reportEntry struct {
	Reporter string
	Reason   string
}

func (s *seeder) seedModeration(ctx context.Context) error {
	if err := createFromFile(ctx, "registrations", s.createRegistration); err != nil {
		return err
	}
	if err := createFromFile(ctx, "claims", s.createClaim); err != nil {
		return err
	}
	return createFromFile(ctx, "corrections", s.createCorrection)
}

func (s *seeder) createRegistration(ctx context.Context, entry registrationEntry) error {
	s.setDaysAgo(entry.DaysAgo)
	owner := s.members[entry.Owner]
	detail, err := s.services.Businesses.RegisterBusiness(ctx, owner, entry.toListing())
	if err != nil {
		return err
	}
	if _, err := s.uploadPhotos(ctx, owner, photo.Upload{PlaceID: detail.Place.ID}, entry.Photos); err != nil {
		return err
	}
	s.advanceToResponse()
	switch {
	case entry.IsApproved:
		_, err = s.services.Moderation.ApprovePlace(ctx, s.members[moderatorKey], detail.Place.ID)
	case entry.RejectionReason != "":
		_, err = s.services.Moderation.RejectPlace(ctx, s.members[moderatorKey], detail.Place.ID, entry.RejectionReason)
	}
	return err
}

func (s *seeder) createClaim(ctx context.Context, entry claimEntry) error {
	s.setDaysAgo(entry.DaysAgo)
	claim, err := s.services.Claims.CreateClaim(ctx, s.members[entry.Member].ID, s.places[entry.Place].ID, entry.Note)
	if err != nil {
		return err
	}
	s.advanceToResponse()
	switch {
	case entry.IsApproved:
		err = s.services.Claims.ApproveClaim(ctx, s.members[moderatorKey], claim.ID)
	case entry.RejectionReason != "":
		err = s.services.Claims.RejectClaim(ctx, s.members[moderatorKey], claim.ID, entry.RejectionReason)
	}
	return err
}

func (s *seeder) createCorrection(ctx context.Context, entry correctionEntry) error {
	s.setDaysAgo(entry.DaysAgo)
	suggestion := model.Suggestion{Kind: entry.Kind, Hours: entry.Hours.Week, Phone: entry.Phone, Note: entry.Note}
	correction, err := s.services.Corrections.CreateCorrection(ctx, s.members[entry.Member].ID, s.places[entry.Place].ID, suggestion)
	if err != nil {
		return err
	}
	s.advanceToResponse()
	switch {
	case entry.IsApproved:
		err = s.services.Corrections.ApplyCorrection(ctx, s.members[moderatorKey], correction.ID)
	case entry.RejectionReason != "":
		err = s.services.Corrections.RejectCorrection(ctx, s.members[moderatorKey], correction.ID, entry.RejectionReason)
	}
	return err
}

func (s *seeder) createReports(ctx context.Context, target model.ReportTarget, entries []reportEntry) error {
	return createEach(ctx, entries, func(ctx context.Context, entry reportEntry) error {
		s.advanceToResponse()
		_, err := s.services.Reports.CreateReport(ctx, s.members[entry.Reporter], target, entry.Reason)
		return err
	})
}
