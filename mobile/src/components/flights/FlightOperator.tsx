import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Flight } from '../../api/generated/models';
import { joinDetails } from '../../domain/details';
import type { ColorName } from '../../theme/colors';
import { AppText } from '../ui/AppText';

interface FlightOperatorProps {
  flight: Flight;
  color: ColorName;
}

export function FlightOperator({ flight, color }: FlightOperatorProps): ReactElement {
  const { t } = useTranslation('live');
  const operator = flight.isPrivateJet ? t('flights.privateJet') : flight.airline;

  return (
    <AppText variant="caption" color={color}>
      {joinDetails(flight.flightNo, operator)}
    </AppText>
  );
}
