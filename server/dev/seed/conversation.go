package seed

import (
	"context"
	"fmt"
	"time"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/realtime"
)

var sampleMessages = []struct {
	senderSubject string
	age           time.Duration
	body          string
}{
	{"patient-1", 4*day + time.Hour, "أهلًا يا دكتورة. بدأت الدواء أمس، هل آخذه قبل الفطار أم بعده؟"},
	{"doctor-1", 4 * day, "أهلًا يا سارة. خذي Amlodipine 5 mg في نفس الموعد كل صباح، قبل الأكل أو بعده."},
	{"patient-1", 4*day - 5*time.Minute, "تمام، شكرًا جدًا 🙏"},
	{"patient-1", 90 * time.Minute, "قراءة اليوم ١٢٨ على ٨٢، والصداع خفّ كثيرًا."},
	{"doctor-1", 40 * time.Minute, "تحسّن ممتاز. جهّزي قراءات الأسبوع ونراجعها معًا في الكشف."},
}

// createConversation leaves the doctor's last message unread.
func (s *seeder) createConversation(ctx context.Context) error {
	s.clock.Set(s.now.Add(-sampleMessages[0].age))
	opened, err := s.services.Chat.OpenThread(ctx, s.getUserID("patient-1"), s.getUserID("doctor-1"), 1)
	if err != nil {
		return err
	}
	threadID := opened.Thread.ID
	for index, sample := range sampleMessages {
		s.clock.Set(s.now.Add(-sample.age))
		senderID := s.getUserID(sample.senderSubject)
		request := api.MessageSendRequest{ThreadID: threadID, ClientMessageID: fmt.Sprintf("sample-%d", index), Body: &sample.body}
		message, err := s.services.Chat.SendMessage(ctx, realtime.Client{UserID: senderID}, request)
		if err != nil {
			return err
		}
		if err := s.services.Chat.MarkRead(ctx, senderID, threadID, message.SequenceNumber); err != nil {
			return err
		}
	}
	return nil
}
