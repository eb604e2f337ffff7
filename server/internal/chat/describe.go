package chat

import (
	"github.com/google/uuid"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/database"
	"tammeni.app/server/internal/doctor"
)

// describeThreads converts rows for viewerID, with the same number of queries for any number of rows.
func (s *Service) describeThreads(tx *database.Tx, viewerID uuid.UUID, rows []threadRow) ([]api.Thread, error) {
	threads := make([]api.Thread, len(rows))
	if len(rows) == 0 {
		return threads, nil
	}
	var patientIDs, doctorIDs []uuid.UUID
	for _, row := range rows {
		patientIDs = append(patientIDs, row.Pair.PatientID)
		doctorIDs = append(doctorIDs, row.Pair.DoctorID)
	}
	patients, err := s.patients.GetSummaries(tx, patientIDs)
	if err != nil {
		return nil, err
	}
	doctors, err := doctor.GetSummaries(tx, doctorIDs)
	if err != nil {
		return nil, err
	}
	lastMessages, err := s.getLastMessages(tx, rows)
	if err != nil {
		return nil, err
	}
	for index, row := range rows {
		threads[index] = api.Thread{
			ID:                      row.ID,
			Patient:                 patients[row.Pair.PatientID],
			Doctor:                  doctors[row.Pair.DoctorID],
			IsOpen:                  row.ClosedReason == nil,
			ClosedReason:            row.ClosedReason,
			ClosesAt:                row.ClosesAt,
			LastMessage:             lastMessages[row.ID],
			LastSequenceNumber:      row.LastSequenceNumber,
			OtherReadSequenceNumber: row.getReadSequenceNumber(row.Pair.getOtherID(viewerID)),
			UnreadCount:             row.UnreadCount,
		}
	}
	return threads, nil
}

// getLastMessages returns the newest message of each thread, by thread id.
func (s *Service) getLastMessages(tx *database.Tx, threads []threadRow) (map[uuid.UUID]*api.Message, error) {
	rows, err := listLastMessages(tx, threads)
	if err != nil {
		return nil, err
	}
	messages, err := s.decryptMessages(rows)
	if err != nil {
		return nil, err
	}
	messagesByThread := make(map[uuid.UUID]*api.Message, len(messages))
	for _, message := range messages {
		messagesByThread[message.ThreadID] = &message
	}
	return messagesByThread, nil
}

func (s *Service) decryptMessages(rows []messageRow) ([]api.Message, error) {
	messages := make([]api.Message, len(rows))
	for index, row := range rows {
		message, err := s.decryptMessage(row)
		if err != nil {
			return nil, err
		}
		messages[index] = message
	}
	return messages, nil
}

func (s *Service) decryptMessage(row messageRow) (api.Message, error) {
	body, err := s.keyring.DecryptString(bodyColumn, row.ID, row.Body)
	if err != nil {
		return api.Message{}, err
	}
	return row.toAPI(body), nil
}

func (row messageRow) toAPI(body string) api.Message {
	return api.Message{
		ID:              row.ID,
		ThreadID:        row.ThreadID,
		SequenceNumber:  row.SequenceNumber,
		SenderID:        row.SenderID,
		ClientMessageID: row.ClientMessageID,
		Body:            body,
		AttachmentPath:  row.AttachmentPath,
		SentAt:          row.SentAt,
		ReadAt:          row.ReadAt,
	}
}
