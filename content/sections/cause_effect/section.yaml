skills:
  - direct_response
  - indirect_chain
  - time_order
  - hidden_trigger
  - trigger_or_response
  - price_and_supply
  - scope_match
  - changed_incentive
  - reading_figures
directions: >-
  Accept both statements and choose the most plausible relation. A cause is a trigger that comes
  from outside, such as a storm, accident, discovery or ruling; an effect is a response or outcome.
  One event may lead to another through unstated steps.
strategyNote: |-
  Two reports about the same place or trade will always feel connected. Your task is to decide whether you can ==name the steps that lead from one to the other==, and, if you cannot, what lies behind each.
  1. Label each statement. Is it a trigger that arrives from outside, such as a storm, an accident or a ruling? Or is it a response or outcome, such as a price rise, a queue or a precaution?
  2. Try I as the cause of II, then II as the cause of I. A short chain of ordinary steps counts as a link.
  3. Test the link against the details. The dates, the place, the people affected and the direction of change must all fit.
  4. If there is no link and both are triggers, they are independent causes.
  5. If there is no link and both are effects, name the likeliest trigger of each. If it is the same trigger, they are effects of a common cause; if not, they are effects of independent causes.
  Choose the most plausible reading, not one that you could defend with an invented story. When one statement explains the other well, do not go looking for a hidden third event.
  The order of printing tells you nothing. An announcement can have effects before it comes into force, and a single trigger can push two figures in opposite directions. Above all, remember that ==a shared result is not a shared cause==: a frost and an import ban may both make fruit dearer, yet neither has anything to do with why the other happened.
workedExamples:
  - level: easy
    problem: |-
      I. A town’s crematorium, bakeries and hostels have all been buying firewood from a depot eighty kilometres away this month.
      II. The only timber depot in the town burnt down on the last night of the previous month.
    prompt: How are the two statements related?
    steps:
      - heading: Label each statement
        text: The fire is an accident, a trigger from outside. Buying from a distant depot is a response to something.
      - heading: Try both directions
        text: This month’s purchases cannot have started last month’s fire. But ==losing the only local depot== would send every buyer elsewhere.
      - heading: Give the answer
        text: Although it is printed second, II is the cause, and I is its effect.
  - level: medium
    problem: |-
      I. Stationers near a university sold out of clear pencil pouches in the week before the examinations.
      II. That same week, the university’s examination centres put up racks outside their halls for bags and opaque pencil boxes.
    prompt: How are the two statements related?
    steps:
      - heading: Label each statement
        text: A rush on one product and a new arrangement at the halls are both responses.
      - heading: Look for a direct link
        text: Selling pouches does not create a need for racks, and a rack does not by itself oblige anyone to buy a pouch.
      - heading: Name each trigger
        text: Both make sense if ==the university has allowed only transparent containers in the halls==. Students and centres are each preparing for that rule.
      - heading: Give the answer
        text: Both are effects of a common cause.
  - level: hard
    problem: |-
      I. A zoo has moved its flamingos and pelicans into netted enclosures and begun testing them for a virus.
      II. The zoo’s visitor numbers have fallen by a third, the whole of the fall being on the two days a week when entry used to be free.
    prompt: How are the two statements related?
    steps:
      - heading: Label each statement
        text: The first is a precaution and the second an outcome, so neither is an outside trigger.
      - heading: Test the tempting link
        text: A disease scare might keep visitors away, but it would do so on every day of the week. ==The fall is confined to the formerly free days.==
      - heading: Name each trigger
        text: The testing points to a threat of bird disease. The missing visitors point to the end of free entry.
      - heading: Give the answer
        text: Both are effects of independent causes.
